import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Dependencies} from '../../types/dependencies';
import type {LocalDate} from '../Domain/dates';
import type {AppServices} from '../Services/appServices';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices requires an AppServicesContext provider');
  }
  return services;
}

export function useDependencies(): Dependencies {
  return useAppServices().dependencies;
}

export function useIsOnline(): boolean {
  return useStore(useAppServices().state, state => state.isOnline);
}

/** Today in the user's timezone. Changes at midnight and on foreground. */
export function useToday(): LocalDate {
  return useStore(useAppServices().todayTracker.state, state => state.today);
}
