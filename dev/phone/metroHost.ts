import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The machine that serves the bundle also runs the emulators. An embedded bundle has no host. */
export function getMetroHost(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  return /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}
