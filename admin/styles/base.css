/* Type, layout and the small parts that every page uses. The colours come from colours.ts. */
@font-face {
  font-family: Readex;
  font-display: swap;
  src: url('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf');
}
@font-face {
  font-family: Readex;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf');
}
@font-face {
  font-family: AmiriQuran;
  font-display: swap;
  src: url('@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf');
}

:root {
  color-scheme: light dark;
  --target: 44px;
  --gutter: clamp(12px, 3vw, 32px);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--base);
  color: var(--ink);
  font:
    1rem/1.6 Readex,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1,
h2,
h3,
strong {
  font-weight: 600;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}
h1:focus-visible {
  outline: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack.tight {
  gap: 8px;
}
.row,
.page-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.row.unbroken {
  flex-wrap: nowrap;
}
.row.end {
  justify-content: flex-end;
}
.grow {
  flex: 1 1 12rem;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 12px;
}
.soft {
  color: var(--inkSoft);
}
.small {
  font-size: 0.8125rem;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.quran {
  font:
    1.375rem/2.45 AmiriQuran,
    serif;
  overflow-wrap: normal;
}
.as-typed {
  white-space: pre-wrap;
}

.panel {
  padding: clamp(12px, 2vw, 20px);
  border-radius: 20px;
  background: var(--paper);
}
.icon {
  flex: none;
  width: 1.35em;
  height: 1.35em;
  fill: currentColor;
}
[dir='rtl'] .icon.directional {
  scale: -1 1;
}
@media (prefers-reduced-motion: no-preference) {
  .busy > .icon {
    animation: turn 1s linear infinite;
  }
}
@keyframes turn {
  to {
    rotate: 1turn;
  }
}

.star {
  flex: none;
  display: grid;
  place-items: center;
  font-size: 0.8125rem;
  font-weight: 600;
}
.star > * {
  grid-area: 1 / 1;
}
.star svg {
  width: 3.4em;
  fill: none;
  stroke: var(--ornament);
  stroke-width: 1.6;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--ink);
  font-size: 0.8125rem;
}
.badge.solid {
  background: var(--base);
  color: var(--onColour);
}
.badge.gold {
  background: var(--gold);
  color: var(--onGold);
}
.message {
  display: flex;
  gap: 8px;
  font-size: 0.9375rem;
}
.message .icon {
  margin-top: 0.125em;
}
.message.info .icon {
  color: var(--accent);
}
.message.warning,
.message.error {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--gold);
  color: var(--onGold);
}
.message.error {
  background: var(--danger);
  color: var(--onDanger);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px 12px;
  text-align: center;
}
.empty > .icon {
  width: 64px;
  height: 64px;
  color: var(--accent);
}
video {
  display: block;
  width: 100%;
  max-height: 55vh;
  border-radius: 12px;
  background: black;
}
