export const dashboard = {
  title: 'Обзор',
  search: 'Поиск по чекам',
  net: 'Баланс за %{year}, %{vatNote}',
  summary: 'Итоги',
  chart: {
    label: 'Доходы и расходы по месяцам',
    value: '%{month}: доходы %{income}, расходы %{expenses}',
    openMonth: '%{month}: все чеки',
    thousands: '%{value}К',
    millions: '%{value} млн',
    billions: '%{value} млрд',
  },
  attention: {
    inbox: {
      title: {
        one: '%{count} новый',
        few: '%{count} новых',
        many: '%{count} новых',
        other: '%{count} новых',
      },
      subtitle: 'Во Входящих',
    },
    needsReview: {
      title: {
        one: '%{count} неточный',
        few: '%{count} неточных',
        many: '%{count} неточных',
        other: '%{count} неточных',
      },
      subtitle: 'Сверьте данные',
    },
    rateMissing: {
      title: {
        one: '%{count} без курса',
        few: '%{count} без курса',
        many: '%{count} без курса',
        other: '%{count} без курса',
      },
      subtitle: 'Нет в итогах',
    },
    incomplete: {
      title: {
        one: '%{count} неполный',
        few: '%{count} неполных',
        many: '%{count} неполных',
        other: '%{count} неполных',
      },
      subtitle: 'Нет в итогах',
    },
  },
  recentlyAdded: 'Недавно добавленные',
  topCategories: 'Основные расходы',
  empty: {
    title: 'Чеков пока нет',
    message: 'Отсканируйте первый. Bonfolio прочитает дату, сумму и налог прямо на устройстве.',
    importFile: 'Импортировать файл',
  },
};
