import { Text as NativeText } from 'react-native';

const VARIANTS = {
  display: { size: 'text-[34px]', leading: 'leading-[42px]', font: 'extrabold', maxScale: 1.3 },
  title: { size: 'text-[26px]', leading: 'leading-[34px]', font: 'extrabold', maxScale: 1.4 },
  heading: { size: 'text-[19px]', leading: 'leading-[26px]', font: 'extrabold', maxScale: 1.6 },
  body: { size: 'text-[16px]', leading: 'leading-[22px]', font: 'regular' },
  small: { size: 'text-[14px]', leading: 'leading-[20px]', font: 'regular' },
  caption: { size: 'text-[12px]', leading: 'leading-[17px]', font: 'regular' },
};

const FONTS = { regular: 'font-sans', bold: 'font-bold', extrabold: 'font-extrabold', mono: 'font-mono' };

const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  neutral: 'text-neutral',
  good: 'text-good',
  warning: 'text-warning',
  danger: 'text-danger',
  complaint: 'text-complaint',
  brand: 'text-brand',
  card: 'text-card',
  ink: 'text-ink',
  'on-ink': 'text-on-ink',
  'on-ink-muted': 'text-on-ink-muted',
};

/** Size, font and colour are props, since a class cannot reliably override another. `className` is for layout. */
export function Text({ variant = 'body', font, tone = 'text', className = '', ...props }) {
  const style = VARIANTS[variant];
  // With a fixed line height, a rounding error can make iOS shrink fitted text to 4 pt.
  const leading = props.adjustsFontSizeToFit ? '' : style.leading;
  return (
    <NativeText
      className={`min-w-0 ${style.size} ${leading} ${FONTS[font ?? style.font]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={style.maxScale ?? 2}
      {...props}
    />
  );
}
