import { cva, type VariantProps } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

const getTextClassName = cva('', {
  variants: {
    variant: {
      title: 'font-serif text-3xl',
      transcript: 'font-serif text-2xl',
      heading: 'font-serif text-xl',
      lead: 'font-sans-medium text-lg',
      body: 'font-sans text-base',
      bodyMedium: 'font-sans-medium text-base',
      bodySemibold: 'font-sans-semibold text-base',
      caption: 'font-sans text-sm',
      captionMedium: 'font-sans-medium text-sm',
      label: 'font-sans-medium text-xs uppercase tracking-[0.7px]',
    },
    color: {
      foreground: 'text-foreground',
      'muted-foreground': 'text-muted-foreground',
      primary: 'text-primary',
      'primary-foreground': 'text-primary-foreground',
      destructive: 'text-destructive',
      background: 'text-background',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
})

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>
export type TextColor = NonNullable<TextProps['color']>

/** WCAG requires text to scale to 200%. Beyond that, single words no longer fit a phone's width. */
export const MAX_FONT_SCALE = 2

export function Text({ variant, color, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClassName({ variant, color, className })}
      {...props}
    />
  )
}
