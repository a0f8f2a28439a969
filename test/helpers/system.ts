import { act } from '@testing-library/react-native';

import { fakeAppState } from '../fakes/fakeAppState';
import { fakeLocales } from '../fakes/fakeLocales';

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  await act(async () => fakeAppState.setState(state));
}

/** `languageTags` such as "de-DE", most preferred first. */
export async function setDeviceLanguages(...languageTags: string[]) {
  await act(async () => fakeLocales.setState(languageTags, true));
}
