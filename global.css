@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

/*
 * Design tokens. LOOK.md describes their use, and src/components/theme.tsx exposes the colours to
 * SVG and icons. Every text colour has a contrast of at least 4.5:1 on both surfaces; the `-fill`
 * colours are for chart marks only.
 */
@layer theme {
  :root {
    @variant light {
      --background: #f5f5f5;
      --surface: #ffffff;
      --surface-secondary: #efeff0;
      --foreground: #18181b;
      --muted: #65656e;
      --separator: #e4e4e7;
      --border: #d4d4d8;
      --segment: #ffffff;
      --default: #efeff0;
      --pressed: #e0e0e3;
      --overlay: #ffffff;
      --backdrop: #00000099;
      --accent: #0a72db;
      --accent-foreground: #ffffff;
      --link: #0862be;
      --danger: #c92a2a;
      --danger-foreground: #ffffff;
      --insulin: #0862be;
      --carbs: #7a3fd1;
      --very-low: #9f1239;
      --very-low-fill: #b4123c;
      --low: #c92a2a;
      --low-fill: #f0524f;
      --in-range: #0a7545;
      --in-range-fill: #17a865;
      --high: #946200;
      --high-fill: #e5a100;
      --very-high: #b8470b;
      --very-high-fill: #ee6c1a;
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
    }

    @variant dark {
      --background: #060607;
      --surface: #18181b;
      --surface-secondary: #27272a;
      --foreground: #fcfcfc;
      --muted: #9f9fa9;
      --separator: #2e2e33;
      --border: #46464d;
      --segment: #46464d;
      --default: #27272a;
      --pressed: #38383d;
      --overlay: #18181b;
      --backdrop: #00000099;
      --accent: #0a72db;
      --accent-foreground: #ffffff;
      --link: #5aaeff;
      --danger: #ff8a80;
      --danger-foreground: #18181b;
      --insulin: #5aaeff;
      --carbs: #c9a2ff;
      --very-low: #ff4d6d;
      --very-low-fill: #ff4d6d;
      --low: #ff8a80;
      --low-fill: #ff8a80;
      --in-range: #3dd68c;
      --in-range-fill: #3dd68c;
      --high: #f5c242;
      --high-fill: #f5c242;
      --very-high: #ff9445;
      --very-high-fill: #ff9445;
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
    }
  }
}

@theme inline static {
  /* The highlight of a pressed heroui button. The default differs by only 4 % from the button. */
  --color-default-hover: var(--pressed);
  --color-insulin: var(--insulin);
  --color-carbs: var(--carbs);
  --color-very-low: var(--very-low);
  --color-very-low-fill: var(--very-low-fill);
  --color-low: var(--low);
  --color-low-fill: var(--low-fill);
  --color-in-range: var(--in-range);
  --color-in-range-fill: var(--in-range-fill);
  --color-high: var(--high);
  --color-high-fill: var(--high-fill);
  --color-very-high: var(--very-high);
  --color-very-high-fill: var(--very-high-fill);
}

@theme {
  --text-xs: 0.8125rem;
  --text-xs--line-height: calc(18 / 13);
  --text-5xl: 2.75rem;
  --text-5xl--line-height: 1.1;
  --text-6xl: 4.25rem;
  --text-6xl--line-height: 1.1;
}

/* heroui's full-screen toast container has this class, which neither it nor Uniwind defines. */
@utility pointer-events-box-none {
  pointer-events: box-none;
}
