import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { createDevicePorts } from '@/services/device/createDevicePorts';

registerRootComponent(createApp(createDevicePorts()));
