import { TextInput, UIManager, type MeasureInWindowOnSuccessCallback } from 'react-native';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
});

// The app's window is the phone's screen, not the page. Paper positions its menus with this.
Object.assign(UIManager, {
  measureInWindow: (element: Element, callback: MeasureInWindowOnSuccessCallback) => {
    setTimeout(() => {
      const origin = element.closest('.phone-screen')?.getBoundingClientRect();
      const { x, y, width, height } = element.getBoundingClientRect();
      if (origin) callback(x - origin.x, y - origin.y, width, height);
    });
  },
});
