CREATE TABLE tip_articles (
    id text NOT NULL,
    locale locale NOT NULL,
    hazard hazard,
    title text NOT NULL,
    summary text NOT NULL,
    body_markdown text NOT NULL,
    version integer NOT NULL CHECK (version > 0),
    PRIMARY KEY (locale, id)
);
