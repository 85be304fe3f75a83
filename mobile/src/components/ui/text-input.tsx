import { cva } from 'class-variance-authority'
import type { ReactNode } from 'react'
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'
import { mergeClassNames } from '@/lib/merge-class-names'
import { useTheme } from '@/lib/theme/use-theme'
import { MAX_FONT_SCALE } from './text'

const getTextInputClassName = cva(
  'min-h-[54px] rounded-lg border border-input bg-card px-4 py-3 text-foreground focus:border-primary web:outline-none web:placeholder-shown:text-foreground',
  // `body` sets no line height, which would push single-line text down on iOS.
  { variants: { variant: { body: 'font-sans text-[16px]', message: 'font-serif text-xl' } } }
)

interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string
  variant?: 'body' | 'message'
}

export function TextInput({
  label,
  variant = 'body',
  className,
  ...props
}: TextInputProps): ReactNode {
  const { scheme, colors } = useTheme()
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['muted-foreground']}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={mergeClassNames(getTextInputClassName({ variant }), className)}
      {...props}
    />
  )
}
