import { BUNDLED_ARTICLES } from '../content/tips';
import { HAZARDS } from './hazards';
import { mergeArticles } from './tips';

test('a newer version replaces an article and a new id is appended', () => {
  const updates = [
    { id: 'heat', version: 3 },
    { id: 'flood', version: 2 },
  ];

  expect(mergeArticles([{ id: 'flood', version: 1 }], updates)).toEqual([updates[1], updates[0]]);
});

test('a stored update does not override a newer bundled article', () => {
  const bundled = [{ id: 'flood', version: 5 }];

  expect(mergeArticles(bundled, [{ id: 'flood', version: 2 }])).toEqual(bundled);
});

test.each(['en', 'es'])(
  '%s has an article for each hazard, evacuation and the go-bag',
  language => {
    const ids = BUNDLED_ARTICLES[language].map(article => article.id);

    expect(ids).toEqual([...HAZARDS, 'evacuation', 'go_bag']);
  },
);

test('each Spanish article has the version and the point count of its English original', () => {
  const summarize = article => [article.version, article.bodyMarkdown.match(/^- /gm).length];

  expect(BUNDLED_ARTICLES.es.map(summarize)).toEqual(BUNDLED_ARTICLES.en.map(summarize));
});
