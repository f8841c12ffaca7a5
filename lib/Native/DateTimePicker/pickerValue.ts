import type {DateTimePickerProps} from '../../../types/gateways';
import {
  MAX_DATE,
  MIN_DATE,
  toLocalDate,
  toLocalTime,
  toSystemDate,
} from '../../Domain/dates';

type PickerMode = DateTimePickerProps['mode'];

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return mode === 'date' ? toSystemDate(value) : toSystemDate(MIN_DATE, value);
}

export function formatPickerValue(mode: PickerMode, systemDate: Date): string {
  return mode === 'date' ? toLocalDate(systemDate) : toLocalTime(systemDate);
}

export function getPickerBounds(mode: PickerMode): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  if (mode === 'time') {
    return {};
  }
  return {
    minimumDate: toSystemDate(MIN_DATE),
    maximumDate: toSystemDate(MAX_DATE),
  };
}
