/* react-native-web's system font stack names Segoe UI. Inter takes that name, so that every
   desktop shows the same phone-like text. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll indicators over the content, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The element that react-native-safe-area-context measures: a notched phone, or a small one. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;

  @media (max-height: 700px) {
    padding: 20px 0 0 !important;
  }
}

/* The system font scale. As on a phone, it leaves icons, map markers, tab labels and the text of
   decorative badges unchanged. */
[dir='auto']:not(
  input,
  textarea,
  [dir='auto'] *,
  [style*='MaterialDesignIcons'],
  [data-map] *,
  [role='tab'] *,
  [aria-hidden='true'] > *,
  [aria-hidden='true'] > * > *
) {
  zoom: var(--font-scale, 1);

  /* A browser ignores `maxFontSizeMultiplier`. The app sets it on the header of the map's sheet and
     on titles, but not on the 14px section headings or in dialogs. */
  [aria-expanded] > &,
  [aria-live] > &[style*='font-size: 28px'],
  &:is(h1):not([style*='font-size: 14px'], [aria-modal] *) {
    zoom: min(var(--font-scale, 1), 1.5);
  }
}

/* `zoom` would also enlarge the padding and the minimum height of a field. */
input,
textarea {
  font-size: calc(16px * var(--font-scale, 1)) !important;

  &[role='searchbox'] {
    font-size: calc(16px * min(var(--font-scale, 1), 1.5)) !important;
  }
}
