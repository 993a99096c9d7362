import { BackHandler, TextInput } from 'react-native';

type BackListener = () => boolean | null | undefined;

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

/** Adds the React Native APIs that the app uses and react-native-web lacks. */
export function installPhoneApis(): void {
  installBackButton();
  // BottomSheetTextInput calls this method on blur; react-native-web has only the deprecated name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;
}
