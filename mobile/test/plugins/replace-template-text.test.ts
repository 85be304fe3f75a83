import { expect, test } from 'vitest'
import { replaceTemplateText } from '../../plugins/replace-template-text'

test('a second run changes nothing', () => {
  const applyEdit = (contents) => replaceTemplateText(contents, 'run()', 'check(); run()')
  expect(applyEdit(applyEdit('run()'))).toBe('check(); run()')
})

test('a template without the search text is an error', () => {
  expect(() => replaceTemplateText('start()', 'run()', 'check(); run()')).toThrow('search="run()"')
})
