export const receiptList = {};
