import { createContext } from 'react';

/** True while a change is waiting for the user to sign in again. */
export const SignInPromptContext = createContext(false);
