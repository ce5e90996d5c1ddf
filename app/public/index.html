<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#008183" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #008183;
        color: #fff;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #ffdf8a !important;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #14191a;
      }
      :is(input, textarea):focus-visible {
        outline: none !important;
        box-shadow: none;
      }
      div:has(> :is(input, textarea):focus-visible) {
        outline: 3px solid #ffdf8a;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8888 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>فعّل جافاسكريبت لتشغيل التطبيق. Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
