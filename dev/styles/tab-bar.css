/* The router renders native tabs on the web as a text pill at the top. These rules draw the iOS tab bar instead. */
[role="tablist"][aria-label="Main"] {
  position: absolute;
  top: auto;
  bottom: 22px;
  height: 62px;
  padding: 4px;
  border-radius: 31px;
  background: var(--system-surface);
  backdrop-filter: blur(20px) saturate(1.6);
  box-shadow:
    0 0 0 1px var(--system-outline),
    0 8px 24px rgb(0 0 0 / 0.16);

  & > [role="tab"] {
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 3px;
    width: 92px;
    padding: 0;
    border-radius: 27px;
    color: var(--color-foreground);
    transition: background-color 0.15s;
  }

  & > [role="tab"][data-state="active"] {
    background: var(--system-fill);
    color: var(--color-primary);
  }

  & > [role="tab"][data-state] > span {
    color: inherit;
    font: 10.5px/13px var(--system-bold-font);
  }

  & > [role="tab"]::before {
    content: "";
    width: 26px;
    height: 26px;
    background: currentColor;
    mask: var(--tab-icon) center / contain no-repeat;
  }

  & > [id$="-trigger-index"] {
    --tab-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='M11.2 6C9.4 4.3 6.4 3.6 2.4 3.8Q1.5 3.9 1.5 4.8V17.4Q1.5 18.3 2.4 18.3C6.2 18.2 9 18.9 11.2 20.6ZM12.8 6C14.6 4.3 17.6 3.6 21.6 3.8Q22.5 3.9 22.5 4.8V17.4Q22.5 18.3 21.6 18.3C17.8 18.2 15 18.9 12.8 20.6Z'/%3E%3C/svg%3E");
  }

  & > [id$="-trigger-trends"] {
    --tab-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Crect x='2' y='12' width='5.5' height='9' rx='1.5'/%3E%3Crect x='9.25' y='7.5' width='5.5' height='13.5' rx='1.5'/%3E%3Crect x='16.5' y='3' width='5.5' height='18' rx='1.5'/%3E%3C/svg%3E");
  }

  & > [id$="-trigger-wishlist"] {
    --tab-icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath stroke='black' stroke-linejoin='round' d='M14 7Q15 13.5 21.5 14.5Q15 15.5 14 22Q13 15.5 6.5 14.5Q13 13.5 14 7ZM5.5 4.5Q6 7.5 9 8Q6 8.5 5.5 11.5Q5 8.5 2 8Q5 7.5 5.5 4.5ZM18.5 2Q18.9 4.1 21 4.5Q18.9 4.9 18.5 7Q18.1 4.9 16 4.5Q18.1 4.1 18.5 2Z'/%3E%3C/svg%3E");
  }
}

/* A flex item's automatic minimum size would let a long list grow past the frame. */
[role="tabpanel"] {
  min-height: 0;
}
