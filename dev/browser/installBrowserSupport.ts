import interFontUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { BackHandler, Platform, TextInput } from 'react-native';
import { emulateFontScale } from './emulateFontScale';

const BROWSER_STYLES = `
  /* Inter resembles the phones' system fonts. */
  body, body * { font-family: Inter, system-ui, sans-serif !important; }
  body { -webkit-font-smoothing: antialiased; }
  * { scrollbar-width: none; }
  /* Fields draw their own focus border. */
  input, textarea { outline: none !important; min-width: 0; }
  textarea { resize: none !important; }
  /* heroui animates the thumb's \`start\` style, which a browser ignores. */
  [role=switch] .switch__thumb { left: 2px !important; transition: left 150ms; }
  [role=switch][aria-checked=true] .switch__thumb { left: calc(100% - 26px) !important; }
  /* A browser has no \`box-none\`, and does not flatten the toast's full-screen containers. */
  .pointer-events-box-none, #toast-layer > * { pointer-events: none !important; }
  #toast-layer > * > * { pointer-events: auto; }
`;

function installStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    @font-face { font-family: Inter; font-weight: 100 900; src: url(${interFontUrl}); }
    ${BROWSER_STYLES}`;
  document.head.append(styleElement);
}

/** `BottomSheetTextInput` calls this function on blur, and react-native-web lacks it. */
function defineCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

/** react-native-web logs an error for each listener, although iOS has no back button either. */
function silenceBackHandler(): void {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}

/**
 * A browser scrolls even clipped containers to reveal a focused input, which displaces a sheet that
 * is still sliding in.
 */
function preventClippedContainerScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}

/** heroui's Switch always sets `aria-valuetext`, which phones accept and ARIA forbids on a switch. */
function removeSwitchValueText(): void {
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll('[role=switch][aria-valuetext]')) {
      element.removeAttribute('aria-valuetext');
    }
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-valuetext'],
  });
}

/**
 * Corrects the differences between a browser and a phone, and applies the `fontScale` query
 * parameter. Has no effect on a phone.
 */
export function installBrowserSupport(): void {
  if (Platform.OS !== 'web') return;
  installStyles();
  defineCurrentlyFocusedInput();
  silenceBackHandler();
  preventClippedContainerScrolling();
  removeSwitchValueText();
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));
  if (fontScale > 0) emulateFontScale(fontScale);
}
