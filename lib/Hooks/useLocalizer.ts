import {useMemo} from 'react';
import {useStore} from 'zustand';
import {createLocalizer} from '../Helpers/localizer';
import type {Localizer} from '../Helpers/localizer';
import {useAppServices, useToday} from './useAppServices';

export function useLocalizer(): Localizer {
  const language = useStore(useAppServices().state, state => state.language);
  const today = useToday();
  return useMemo(() => createLocalizer(language, today), [language, today]);
}
