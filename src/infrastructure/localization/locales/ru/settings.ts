export const settings = {
  sections: {
    general: 'Основные',
    data: 'Ваши данные',
    about: 'О приложении',
  },
  rows: {
    taxCountry: 'Страна налогов',
    language: 'Язык',
    currency: 'Основная валюта',
    allowanceRate: 'Ставка за пробег',
    export: 'Экспорт',
    theme: 'Тема',
    recurringEntries: 'Регулярные записи',
    privacy: 'Конфиденциальность',
    version: 'Версия',
  },
};
