import {startPreviewServer} from './previewServer';

const DEFAULT_PORT = 8081;

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer(Number(process.env.PORT ?? DEFAULT_PORT)).then(url =>
  console.log(`Preview: ${url}`),
);
