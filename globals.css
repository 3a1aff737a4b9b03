@import "tailwindcss";
@import "uniwind";

@theme {
  /* React Native selects a font file by family name alone, so each weight is its own family. */
  --font-sans: "Inter_400Regular";
  --font-sans-medium: "Inter_500Medium";
  --font-sans-semibold: "Inter_600SemiBold";
  --font-serif: "Fraunces_600SemiBold";

  --text-display: 34px;
  --text-display--line-height: 42px;
  --text-title: 28px;
  --text-title--line-height: 35px;
  --text-heading: 20px;
  --text-heading--line-height: 26px;
  --text-body: 17px;
  --text-body--line-height: 22px;
  --text-callout: 16px;
  --text-callout--line-height: 22px;
  --text-subhead: 15px;
  --text-subhead--line-height: 20px;
  --text-footnote: 13px;
  --text-footnote--line-height: 18px;
  --text-label: 12.5px;
  --text-label--line-height: 16px;
  --text-caption: 11px;
  --text-caption--line-height: 14px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f6f4f4;
      --color-card: #ffffff;
      --color-fill: #ece9ea;
      --color-border: #d6d2d4;
      --color-foreground: #1a1718;
      --color-muted: #6b6568;
      --color-primary: #c2255c;
      --color-on-primary: #ffffff;
      --color-primary-tint: #fae6ed;
      --color-star: #c77d00;
      --color-destructive: #c4281c;
      --color-scrim: #000000;
      --color-on-scrim: #ffffff;
    }

    @variant dark {
      --color-background: #000000;
      --color-card: #1c1b1c;
      --color-fill: #2c2a2c;
      --color-border: #454245;
      --color-foreground: #ffffff;
      --color-muted: #a19ca0;
      --color-primary: #ff7aa5;
      --color-on-primary: #2a0614;
      --color-primary-tint: #3a1824;
      --color-star: #ffc247;
      --color-destructive: #ff6961;
      --color-scrim: #000000;
      --color-on-scrim: #ffffff;
    }
  }
}
