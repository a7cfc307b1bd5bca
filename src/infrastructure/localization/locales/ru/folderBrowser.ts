export const folderBrowser = {
  addFolder: 'Добавить папку',
  created: 'Папка создана',
  yearTotal: 'Итого за %{year}',
  receipts: 'Чеки',
  otherYears: {
    one: '%{count} чек за другие годы',
    few: '%{count} чека за другие годы',
    many: '%{count} чеков за другие годы',
    other: '%{count} чека за другие годы',
  },
  emptyYear: {
    title: 'Нет чеков за %{year} год',
    message: 'В этой папке есть чеки за другие годы. Выберите год выше.',
  },
  empty: {
    title: 'В этой папке пусто',
    message: 'Отсканируйте чек или переместите сюда чеки из Входящих.',
  },
};
