export const folderBrowser = {};
