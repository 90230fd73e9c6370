import { Eta } from 'eta';

import { PAGE_STYLES } from './page-styles';

// Templates are strings because the server ships as one bundle. `<%= %>` escapes its value. `<%~ %>` does not,
// and is only for the output of another template.

const eta = new Eta();

export function compileTemplate(source: string): (data: object) => string {
  const template = eta.compile(source);
  return data => eta.render(template, data);
}

export const renderLayout = compileTemplate(`<!doctype html>
<html lang="<%= it.language %>" dir="<%= it.direction %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.title %> · <%= it.t('app.name') %></title>
  <link rel="icon" href="data:,">
  <% for (const [property, content] of Object.entries(it.openGraph)) { %>
  <meta property="og:<%= property %>" content="<%= content %>">
  <% } %>
  <style>${PAGE_STYLES}<%~ it.styles %></style>
</head>
<body>
  <header>
    <div>
      <svg width="28" height="28" viewBox="0 0 48 48" stroke-width="5" aria-hidden="true">
        <path d="M7 22v-1a9 9 0 0 1 9-9h24m-7-7 7 7-7 7M41 26v1a9 9 0 0 1-9 9H8m7 7-7-7 7-7"/>
      </svg>
      <b><%= it.t('app.wordmark') %></b>
      <nav>
        <% for (const { language, name } of it.languageLinks) { %>
        <a href="<%= it.path %>?lang=<%= language %>" lang="<%= language %>"
          <% if (language === it.language) { %>aria-current="true"<% } %>><%= name %></a>
        <% } %>
      </nav>
    </div>
  </header>
  <main><%~ it.content %></main>
  <footer>
    <a href="/terms?lang=<%= it.language %>"><%= it.t('legal.titles.terms') %></a>
    <a href="/privacy?lang=<%= it.language %>"><%= it.t('legal.titles.privacy') %></a>
    <a href="/delete-account?lang=<%= it.language %>"><%= it.t('accountDeletion.title') %></a>
    <a href="mailto:<%= it.supportEmail %>"><%= it.t('web.contact') %></a>
  </footer>
</body>
</html>`);

/** An icon, a heading and one sentence, with an optional link. */
export const renderOutcome = compileTemplate(`
<div class="outcome">
  <svg width="76" height="76" viewBox="0 0 24 24" stroke-width="2" aria-hidden="true">
    <path d="<%= it.iconPath %>"/>
  </svg>
  <h1><%= it.title %></h1>
  <p class="muted"><%= it.message %></p>
  <% if (it.link) { %><a class="button" href="<%= it.link.url %>"><%= it.link.label %></a><% } %>
</div>`);

export const renderLegalText = compileTemplate(`
<h1><%= it.title %></h1>
<p class="notice"><%= it.summary %></p>
<div class="card">
  <% for (const { title, text } of it.sections) { %>
  <section><h2><%= title %></h2><p class="muted"><%= text %></p></section>
  <% } %>
  <a class="button link" href="mailto:<%= it.supportEmail %>"><%= it.supportEmail %></a>
</div>`);
