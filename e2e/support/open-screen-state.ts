import { createI18n } from '../../mobile/src/lib/i18n/create-i18n'

export async function openScreenState(app, state, { language, theme }) {
  const launch = typeof state.launch === 'function' ? state.launch(language) : state.launch
  await app.launch({ ...launch, settings: { ...launch?.settings, language, theme } })
  await state.open?.({ app, page: app.page, t: createI18n(language).t, language })
}
