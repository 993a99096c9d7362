import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { getAncestorProps } from './componentProps';

type BackListener = () => boolean | null | undefined;

function addStyleRules(rules: string): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${rules}</style>`);
}

/** Makes the Escape key act as Android's back button: the newest listener runs first, until one returns true. */
function installBackButton(): void {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_eventName, handler) => {
    const listener = handler as BackListener;
    listeners = [listener, ...listeners];
    return { remove: () => void (listeners = listeners.filter((other) => other !== listener)) };
  };
  // A focused text input stops the event from bubbling, so it is read in the capture phase.
  addEventListener('keydown', ({ key }) => key === 'Escape' && listeners.some((listener) => listener()), true);
}

/** As on a phone, a multiline field grows with its text, and its Next key calls `onSubmitEditing`. Shift-Enter adds a line. */
function installMultilineFields(): void {
  addStyleRules('textarea { field-sizing: content }');
  addEventListener(
    'keydown',
    (event) => {
      const field = event.target as HTMLElement;
      const isNextKey = event.key === 'Enter' && !event.shiftKey && !event.isComposing;
      if (!isNextKey || !field.matches('textarea[enterkeyhint=next]')) return;
      event.preventDefault();
      getAncestorProps<{ onSubmitEditing?(): void }>(field)
        .find((props) => props.onSubmitEditing)
        ?.onSubmitEditing?.();
    },
    true,
  );
}

/** As on a phone, a screen that another covers keeps its size. At a size of zero, a FlashList renders all of its rows. */
function keepCoveredScreensLaidOut(): void {
  addStyleRules('[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }');
}

/** Tailwind's web reset greys an empty field itself, not only its placeholder, which axe reports as low contrast. */
function restoreEmptyFieldColor(): void {
  addStyleRules(':placeholder-shown { color: rgb(var(--color-text)) !important }');
}

/** As on a phone, `onLayout` also reports a change of padding. A sheet makes room for its footer that way. */
function reportPaddingChanges(): void {
  const { observe } = ResizeObserver.prototype;
  ResizeObserver.prototype.observe = function observeBorderBox(target, options) {
    observe.call(this, target, { box: 'border-box', ...options });
  };
}

/** A browser scrolls a rising sheet's clipped container to a focused field or a tap's target, and the sheet stays shifted. */
function preventSheetContainerScrolling(): void {
  addStyleRules('[role=dialog] [style*="overflow: hidden"] { overflow: clip !important }');
}

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installPhoneApis(): void {
  installBackButton();
  installMultilineFields();
  keepCoveredScreensLaidOut();
  restoreEmptyFieldColor();
  reportPaddingChanges();
  preventSheetContainerScrolling();
  // A browser has no screen reader cursor apart from the keyboard focus.
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
  // BottomSheetTextInput calls this method on blur; react-native-web has only the deprecated name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;
}
