const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
]

/** The smallest and largest supported screens, in both languages and both themes. */
export const DISPLAY_VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['en', 'uk'].flatMap((language) =>
    ['light', 'dark'].map((theme) => ({
      name: `${viewport.width}-${language}-${theme}`,
      viewport,
      language,
      theme,
    }))
  )
)
