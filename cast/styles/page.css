/* Colours are variables that theme.ts defines. Lengths are pixels of the 1920 × 1080 stage. */
@import './base.css';
@import './artwork.css';
@import './frame.css';
@import './lot.css';
@import './teams.css';
@import './squads.css';
@import './overlays.css';
@import './motion.css';
