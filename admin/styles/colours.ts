// Gives the style sheets the app's palette, light or dark as the system is set.
import { paletteOf } from '@deaf-quran/core/theme/palette';

export function followColourScheme(): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const apply = () => {
    for (const [name, colour] of Object.entries(paletteOf('teal', dark.matches ? 'dark' : 'light'))) {
      document.documentElement.style.setProperty(`--${name}`, colour as string);
    }
  };
  apply();
  dark.addEventListener('change', apply);
}
