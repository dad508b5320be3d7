import {createContext, useContext, type ReactNode} from 'react';

export const MAX_FONT_SCALE = 2;
const MAX_LIMITED_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the system font scale in a region that cannot grow or scroll, such as a header or the camera preview. */
export function FontScaleLimit({children}: {children: ReactNode}) {
  return (
    <MaxFontScaleContext value={MAX_LIMITED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}
