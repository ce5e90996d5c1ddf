/* The sign-in card, alone on the theme colour. */
main.sign-in {
  width: min(28rem, 100% - 24px);
  margin: 10vh auto;
  padding: var(--gutter);
  border-radius: 28px;
}
