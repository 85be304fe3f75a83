export const allowance = {
  remaining: 'Ще {{remainingCount}}',
  noneRemaining: 'Вичерпано',
  unlimited: 'Без ліміту',
  outOfCommands: 'Команди закінчилися',
  resetAtMidnight_one: 'Опівночі отримаєте ще {{count}} команду.',
  resetAtMidnight_few: 'Опівночі отримаєте ще {{count}} команди.',
  resetAtMidnight_many: 'Опівночі отримаєте ще {{count}} команд.',
  resetAtMidnight_other: 'Опівночі отримаєте ще {{count}} команди.',
  watchAd: '+1 за рекламу',
  viewPlans: 'Тарифи',
}
