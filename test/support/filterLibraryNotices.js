// Deprecation notices that the project cannot act on. Every other warning is printed.
const LIBRARY_NOTICES = [
  // From react-native-navigation's Mock.
  '[remx] connect()(component) is deprecated',
  // react-native-navigation has no other way to hide the tab bar on rotation.
  'toggling bottomTabs visibility is deprecated on iOS',
];

const printWarning = console.warn;

console.warn = (message, ...details) => {
  if (!LIBRARY_NOTICES.some(notice => String(message).startsWith(notice))) {
    printWarning(message, ...details);
  }
};
