import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
// Android starts this bundle with no screen to redraw a widget, so the handler is registered here.
import './src/device/widgets/widgetBridge';
import { Launch } from './src/features/launch/Launch';

// What expo-router's own entry would start at once.
const loadRouter = async (): Promise<ComponentType> =>
  (await import('expo-router/build/qualified-entry')).App;

registerRootComponent(() => createElement(Launch, { loadRouter }));
