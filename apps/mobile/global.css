/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 defines @tailwind. */
@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--accent-9));
  outline-offset: 1px;
}

/* A dialog's layer takes the focus only as the starting point for Tab. */
[tabindex="-1"]:focus-visible {
  outline: none;
}

::selection {
  background-color: rgb(var(--accent-5));
}

input,
textarea {
  caret-color: rgb(var(--accent-9));
}
