@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes slide-up {
  from {
    transform: translateY(32px);
    opacity: 0;
  }
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}

@keyframes ripple {
  from {
    opacity: 0.7;
  }
  to {
    transform: scale(1.7);
    opacity: 0;
  }
}

@keyframes stamp {
  from {
    transform: rotate(-22deg) scale(3);
    opacity: 0;
  }
}

@keyframes burst {
  from {
    transform: rotate(var(--angle)) translateX(120px);
    opacity: 1;
  }
  70% {
    opacity: 1;
  }
  to {
    transform: rotate(var(--angle)) translateX(var(--distance)) rotate(200deg);
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  .lot-heading,
  .price-amount,
  .sales-strip li,
  .stamp {
    animation-name: fade-in;
  }

  .burst {
    display: none;
  }

  ::before,
  ::after {
    transition: none !important;
    animation: none !important;
  }
}
