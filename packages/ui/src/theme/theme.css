@layer theme {
  :root {
    @variant light {
      --color-background: #f2f3f5;
      --color-card: #ffffff;
      --color-foreground: #16181c;
      --color-muted-foreground: #484e58;
      --color-primary: #1b4798;
      --color-primary-foreground: #ffffff;
      --color-accent: #e4ecfa;
      --color-border: #dadde2;
      --color-destructive: #991b1b;
      --color-destructive-tint: #fdecea;
      --color-warning: #6f4300;
      --color-warning-tint: #fff1d6;
      --color-success: #155a2a;
      --color-success-tint: #e4f5e9;
    }

    @variant dark {
      --color-background: #121417;
      --color-card: #22252a;
      --color-foreground: #ffffff;
      --color-muted-foreground: #bcc2cc;
      --color-primary: #a3c2ff;
      --color-primary-foreground: #121417;
      --color-accent: #25324a;
      --color-border: #383c44;
      --color-destructive: #ff9b94;
      --color-destructive-tint: #3a1c1b;
      --color-warning: #ffc766;
      --color-warning-tint: #372a10;
      --color-success: #7fd99a;
      --color-success-tint: #16301f;
    }
  }
}

@theme {
  --font-heading: Montserrat_600SemiBold;
  --font-body: SourceSans3_400Regular;
  --font-body-semibold: SourceSans3_600SemiBold;
  /* No line height: iOS misaligns the text of an input that has one. */
  --text-input: 17px;
}
