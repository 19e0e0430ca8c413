import { registerRootComponent } from 'expo';
import { DevShell } from './DevShell.tsx';

registerRootComponent(DevShell);
