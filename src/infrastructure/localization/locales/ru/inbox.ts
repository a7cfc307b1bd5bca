export const inbox = {
  summary: {
    one: '%{count} чек ещё не учтён',
    few: '%{count} чека ещё не учтены',
    many: '%{count} чеков ещё не учтены',
    other: '%{count} чека ещё не учтены',
  },
  reviewAll: 'Проверить все',
  moveTo: 'В «%{folder}»',
  retryRecognition: 'Распознать снова',
  pdfSource: '%{source} (PDF)',
  sources: {
    camera: 'Скан',
    import: 'Импорт',
    share: 'Получен',
    shortcut: 'Команда',
    manual: 'Вручную',
    recurring: 'Регулярный',
  },
  empty: {
    title: 'Всё разобрано',
    message:
      'Новые сканы и файлы, отправленные в Bonfolio, ждут здесь, пока вы не разложите их по папкам.',
  },
};
