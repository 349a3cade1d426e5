:root {
  color-scheme: light dark;
  --primary: #152d5e;
  --on-primary: #fff;
  --accent: #2563eb;
  --page: #f5f6fa;
  --card: #fff;
  --border: #e5e7eb;
  --text: #111827;
  --muted: #5b6472;
  --success: #166534;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #60a5fa;
    --on-primary: #0b1320;
    --accent: #93c5fd;
    --page: #0b1320;
    --card: #1a2438;
    --border: #2e3b52;
    --text: #f3f4f6;
    --muted: #a3b1c6;
    --success: #34d399;
    --success-tint: #1e3e47;
    --warning: #fbbf24;
    --warning-tint: #3c3b35;
    --danger: #fc8b8b;
    --danger-tint: #3b3041;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
a {
  color: var(--accent);
  font-weight: 600;
}
h1 {
  margin: 8px 0 16px;
  font-size: 26px;
}
h2 {
  margin: 0 0 12px;
  font-size: 18px;
}
hr {
  margin: 20px 0;
  border: 0;
  border-top: 1px solid var(--border);
}

header,
header strong,
header nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 24px;
}
header {
  min-height: 60px;
  padding: 8px 24px;
  background: #152d5e;
  color: #fff;
}
header strong {
  gap: 8px;
}
header img {
  width: 36px;
}
header nav {
  flex: 1;
}
header a,
header .link {
  padding: 11px 0;
  background: none;
  color: inherit;
  text-decoration: underline;
  text-underline-offset: 4px;
}

main {
  max-width: 1040px;
  margin: 0 auto;
  padding: 24px 16px;
}
main.narrow {
  max-width: 440px;
}
.card {
  margin-bottom: 16px;
  padding: 20px;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 0 16px;
}
.muted,
caption,
dt,
figcaption,
th {
  color: var(--muted);
}

table {
  width: 100%;
  border-collapse: collapse;
}
caption,
th,
td {
  padding: 12px 8px;
  text-align: left;
}
tbody tr {
  border-top: 1px solid var(--border);
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px 24px;
  margin: 0;
}
dd {
  margin: 0;
  font-weight: 600;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
dd.inline {
  white-space: normal;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
figure {
  flex: 1 1 160px;
  margin: 0;
  text-align: center;
}
figure img {
  max-width: 100%;
  max-height: 360px;
  border-radius: 12px;
}

label {
  display: block;
  margin-bottom: 4px;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  margin-bottom: 16px;
  padding: 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  min-height: 44px;
  padding: 0 28px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.toolbar,
.toolbar nav,
.toolbar form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.toolbar {
  justify-content: space-between;
  margin-bottom: 16px;
}
.toolbar a {
  padding: 10px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: inherit;
  text-decoration: none;
}
.toolbar a[aria-current='true'] {
  background: var(--primary);
  color: var(--on-primary);
}
.toolbar label {
  margin: 0;
}
.toolbar input {
  width: 140px;
  margin: 0;
  padding: 10px 12px;
}

.notice {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 13px;
  font-weight: 600;
}
.neutral {
  background: var(--border);
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
