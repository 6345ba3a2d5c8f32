/* Makes react-native-web's elements look and behave like their iOS counterparts. */

.phone-screen * {
  scrollbar-width: none;
}

.phone-screen :is(input:not([type='checkbox']), textarea):focus {
  outline: none;
}

/* Focusing a field while the sheet slides in would otherwise scroll the sheet's container. */
[data-testid='sheet'] > div {
  overflow: clip !important;
}

[data-testid='drag-handle'] {
  touch-action: none;
}

/* Switch renders a track, a thumb and an input. Inline styles set their sizes, hence !important. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']:not(:checked)) > :nth-child(1) {
  background-color: rgb(120 120 128 / 28%) !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  left: 0 !important;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
  box-shadow: 0 2px 5px rgb(0 0 0 / 22%) !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 20px !important;
}
