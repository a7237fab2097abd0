import { useStore } from 'zustand';
import { useAccount } from '../accountContext';

/** One of the phone's stored preferences, as a `[value, setValue]` pair. */
export function useSetting(name) {
  const { settings } = useAccount();
  const value = useStore(settings, (state) => state[name]);
  return [value, (nextValue) => settings.setState({ [name]: nextValue })];
}
