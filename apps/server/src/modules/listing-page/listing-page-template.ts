import { compileTemplate } from '../pages/page-templates';

export const LISTING_STYLES = `
.photos { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; margin-inline: -16px; padding-inline: 16px; }
.photos a { flex: 1 0 92%; scroll-snap-align: center; }
.photos img { display: block; width: 100%; height: min(44vh, 26rem); border-radius: 24px; object-fit: cover; }
.card h1 { font-size: 1.25rem; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.price, .avatar { border-radius: 999px; background: var(--gradient); color: #FFFFFF; font-weight: 800; }
.price { padding: 8px 18px; font-size: 1.15rem; }
.avatar { display: grid; place-items: center; width: 44px; height: 44px; }
.tag { padding: 4px 10px; border-radius: 999px; background: var(--tint); color: var(--primary); font-size: 0.8rem; font-weight: 700; }
.tag.status { background: var(--warning-fill); color: var(--warning); }
.seller-text { white-space: pre-line; }
.open-app { position: sticky; bottom: 0; margin: -8px -16px -16px; padding: 12px 16px 16px; background: var(--canvas); }
`;

export const renderListing = compileTemplate(`
<div class="photos">
  <% it.photos.forEach((photo, index) => { %>
  <a href="<%= photo.originalUrl %>">
    <img src="<%= photo.url %>" alt="<%= photo.label %>" loading="<%= index === 0 ? 'eager' : 'lazy' %>">
  </a>
  <% }) %>
</div>
<div class="card">
  <p class="row">
    <span class="price"><%= it.price %></span>
    <% if (it.listing.mode === 'swap') { %><span class="muted"><%= it.t('price.estimatedValue') %></span><% } %>
  </p>
  <div>
    <h1><bdi><%= it.listing.title %></bdi></h1>
    <p class="muted"><%= it.wilaya %> · <%= it.timeAgo %></p>
  </div>
  <p class="row">
    <% if (it.status) { %><span class="tag status"><%= it.status %></span><% } %>
    <% for (const tag of it.tags) { %><span class="tag"><%= tag %></span><% } %>
  </p>
  <% for (const { title, text } of it.sections) { %>
  <section><h2><%= title %></h2><p class="muted seller-text"><bdi><%= text %></bdi></p></section>
  <% } %>
</div>
<div class="card">
  <div class="row">
    <span class="avatar" aria-hidden="true"><%= it.sellerInitial %></span>
    <div>
      <h2><bdi><%= it.listing.seller.displayName %></bdi></h2>
      <% if (it.sellerRating) { %><p class="muted"><%= it.sellerRating %></p><% } %>
    </div>
    <% if (it.listing.seller.verified === 'approved') { %><span class="tag"><%= it.t('member.verified') %></span><% } %>
  </div>
</div>
<div class="open-app"><a class="button" href="<%= it.appUrl %>"><%= it.t('web.openInApp') %></a></div>`);
