import { clsx, type ClassValue } from 'clsx'
import { twMerge } from 'tailwind-merge'

/** Joins class names. Where two of them set the same property, the later one is kept. */
export const mergeClassNames = (...classNames: ClassValue[]): string => twMerge(clsx(classNames))
