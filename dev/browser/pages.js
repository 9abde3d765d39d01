import express from 'express';
import { fromRoot } from '../stack/root.js';

/** The preview page, the page that holds the app, and their fonts and settings. */
export const createPages = preview =>
  express()
    .get('/preview.js', (_, response) =>
      response.type('js').send(`window.preview = ${JSON.stringify(preview)};`),
    )
    .use('/fonts', express.static(fromRoot('src/assets/fonts')))
    .use(
      '/fonts',
      express.static(
        fromRoot(
          'node_modules/@react-native-vector-icons/material-design-icons/fonts',
        ),
      ),
    )
    .use(express.static(fromRoot('dev/browser/public')));
