export * from './builders';
export { flushUpdates, setAppState, setOnline } from './prepareDevice';
export { renderApp } from './renderApp';
export { renderComponent } from './renderComponent';
