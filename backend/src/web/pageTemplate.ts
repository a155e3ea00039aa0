import { PAGE_STYLES } from './pageStyles';

/** An Eta template, in which `<%= %>` escapes. */
export const PAGE_TEMPLATE = `<!DOCTYPE html>
<% const { profile } = it; const title = profile ? profile.displayName + ' on Crewfolk' : 'Crewfolk' %>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title><%= title %></title>
  <meta property="og:site_name" content="Crewfolk">
  <meta property="og:title" content="<%= title %>">
  <% if (profile) { %>
  <meta property="og:type" content="profile">
  <meta property="og:url" content="<%= it.origin %>/@<%= it.handle %>">
  <meta property="og:description" name="description" content="<%= profile.summary %>">
  <% if (profile.imageUrl) { %><meta property="og:image" content="<%= it.origin + profile.imageUrl %>"><% } %>
  <% } else { %>
  <meta property="og:description" content="Where creators find their crew.">
  <meta name="robots" content="noindex">
  <% } %>
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <header>Crewfolk</header>
  <main>
    <section class="hero">
      <% if (profile) { %>
      <% if (profile.avatarUrl) { %>
      <img class="avatar" src="<%= profile.avatarUrl %>" alt="">
      <% } else { %>
      <div class="avatar" aria-hidden="true"><%= profile.initial %></div>
      <% } %>
      <h1 dir="auto"><%= profile.displayName %></h1>
      <p><%= profile.summary %></p>
      <% if (profile.instagram) { %>
      <a class="instagram" href="<%= profile.instagram.url %>" rel="nofollow noopener">
        @<%= profile.instagram.handle %> on Instagram<% if (profile.instagram.isConfirmed) { %> · Confirmed as theirs<% } %>
      </a>
      <% } %>
      <% } else { %>
      <h1>This link opens in the app</h1>
      <p>Crewfolk is where creators find each other and make things together.</p>
      <% } %>
      <a class="button primary" href="<%= it.appUrl %>">Open in Crewfolk</a>
    </section>
    <% if (profile) { %>
    <% if (profile.bio) { %><p class="bio" dir="auto"><%= profile.bio %></p><% } %>
    <% if (profile.hashtags.length > 0) { %><p class="hashtags">#<%= profile.hashtags.join(' #') %></p><% } %>
    <% if (profile.samples.length > 0) { %>
    <h2>Work</h2>
    <div class="work">
      <% for (const sample of profile.samples) { %>
      <a href="<%= sample.url %>" rel="nofollow noopener">
        <% if (sample.thumbnailUrl) { %>
        <img src="<%= sample.thumbnailUrl %>" alt="<%= sample.title ?? sample.kindLabel %>" loading="lazy">
        <% } else { %>
        <small><%= sample.kindLabel %></small><b dir="auto"><%= sample.title ?? '' %></b>
        <% } %>
      </a>
      <% } %>
    </div>
    <% } %>
    <% } %>
    <% if (it.appStoreUrl || it.playStoreUrl) { %>
    <h2>Get the app</h2>
    <div class="stores">
      <% if (it.appStoreUrl) { %><a class="button" href="<%= it.appStoreUrl %>">App Store</a><% } %>
      <% if (it.playStoreUrl) { %><a class="button" href="<%= it.playStoreUrl %>">Google Play</a><% } %>
    </div>
    <% } %>
  </main>
</body>
</html>
`;
