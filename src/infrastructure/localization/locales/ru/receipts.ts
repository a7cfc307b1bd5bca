export const receipts = {
  untitled: 'Чек без названия',
  noDate: 'Без даты',
  flags: {
    recognizing: 'Распознаём…',
    unrecognized: 'Не распознан',
    duplicate: 'Возможный дубликат',
    rateMissing: 'Нет курса',
    incomplete: 'Не заполнен',
  },
  duplicate: {
    sameFile: 'Вы уже сохранили чек с этим же файлом.',
    sameValues: 'Вы уже сохранили чек с той же датой, суммой и продавцом.',
    samePayment: 'Есть запись с той же суммой и близкой датой. Возможно, это тот же платёж.',
    openExisting: 'Открыть сохранённый',
    saveAnyway: 'Всё равно сохранить',
  },
  deletion: {
    title: {
      one: 'Удалить %{count} чек?',
      few: 'Удалить %{count} чека?',
      many: 'Удалить %{count} чеков?',
      other: 'Удалить %{count} чека?',
    },
    message: 'Чеки хранятся %{dayCount} дней в настройках, в разделе «Недавно удалённые».',
    confirm: {
      one: 'Удалить %{count} чек',
      few: 'Удалить %{count} чека',
      many: 'Удалить %{count} чеков',
      other: 'Удалить %{count} чека',
    },
    done: {
      one: 'Удалён %{count} чек',
      few: 'Удалено %{count} чека',
      many: 'Удалено %{count} чеков',
      other: 'Удалено %{count} чека',
    },
  },
  errors: {
    rateNotSaved: 'Не удалось сохранить курс. Проверьте свободное место.',
    purgeFailed: 'Не удалось очистить старые чеки в «Недавно удалённых».',
  },
  scanReceipt: 'Сканировать чек',
};
