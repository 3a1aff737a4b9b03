/* Colors of what the phone's system draws: the tab bar, alerts and the date picker. */
:root {
  --system-font: Inter_500Medium, system-ui, sans-serif;
  --system-bold-font: Inter_600SemiBold, system-ui, sans-serif;
  --system-surface: rgb(255 255 255 / 0.94);
  --system-fill: rgb(120 112 116 / 0.14);
  --system-outline: rgb(0 0 0 / 0.08);
  --system-desktop: #dedadc;
  --splash-image: var(--light-splash-image, none);
}

@media (prefers-color-scheme: dark) {
  :root {
    --system-surface: rgb(38 36 38 / 0.94);
    --system-fill: rgb(255 255 255 / 0.1);
    --system-outline: rgb(255 255 255 / 0.14);
    --system-desktop: #232123;
    --splash-image: var(--dark-splash-image, none);
  }
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input:focus,
textarea:focus,
[role="tabpanel"]:focus {
  outline: none;
}

textarea {
  resize: none;
  field-sizing: content;
}

html {
  display: flex;
  overflow: hidden;
  background: var(--system-desktop);
}

/* The body is the phone's screen. Containment keeps fixed-position modals inside it. */
html > body {
  width: 100%;
  margin: auto;
  contain: strict;
  overflow: clip;
  /* The app sets an inline background color, which it does not update while it is unmounted. */
  background: var(--splash-image) center / 200px no-repeat var(--color-background) !important;
}

@media (min-width: 500px) {
  html > body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 48px;
    box-shadow:
      0 0 0 7px #0c0b0c,
      0 0 0 9px #575357,
      0 24px 64px rgb(0 0 0 / 0.35);
  }
}

/* Shows below the splash image while the bundle loads and the dataset is seeded. */
body:not([data-preview-state]) #root::before {
  content: "";
  width: 28px;
  height: 28px;
  margin: auto;
  translate: 0 140px;
  border: 3px solid var(--system-fill);
  border-top-color: var(--color-primary);
  border-radius: 50%;
  animation: startup-spinner 0.9s linear infinite;
}

@keyframes startup-spinner {
  to {
    rotate: 1turn;
  }
}

.startup-error {
  padding: 72px 24px;
  color: var(--color-foreground);
  font: 16px/1.4 var(--system-font);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* A flex item does not shrink by default on a phone. */
svg {
  flex-shrink: 0;
}
