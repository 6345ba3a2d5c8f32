import '@/constants/unistyles';
import './browser/fontScale';
import './browser/polyfills';
import './browser/nativeControls.css';

import { registerRootComponent } from 'expo';

import { loadFonts } from './browser/loadFonts';
import { trackScreenLayout } from './browser/trackScreenLayout';
import { startPhone } from './phone/startPhone';
import { Preview } from './ui/Preview';

async function startPreview(): Promise<void> {
  const [phone] = await Promise.all([startPhone(), loadFonts()]);
  const screenLayout = trackScreenLayout(phone.state);
  window.phoneControls = phone.controls;
  registerRootComponent(() => <Preview phone={phone} screenLayout={screenLayout} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start. ${String(error)}`;
});
