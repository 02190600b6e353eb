import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { getApiUrl } from './src/api/apiUrl';
import { App } from './src/App';
import { nativeServices } from './src/services/native';

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services: nativeServices, apiUrl: getApiUrl() }));
