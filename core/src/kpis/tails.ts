// Home's insight needs these two, and the libraries that have them weigh 30 kB. The tests hold them to stdlib's.

/** Stirling's series, once the argument is large enough for it. */
function lnGamma(x: number): number {
  if (x < 20) return lnGamma(x + 1) - Math.log(x);
  const series = 1 / 12 - (1 / 360 - (1 / 1260 - 1 / (1680 * x * x)) / (x * x)) / (x * x);
  return (x - 0.5) * Math.log(x) - x + Math.log(2 * Math.PI) / 2 + series / x;
}

const lnBeta = (a: number, b: number) => lnGamma(a) + lnGamma(b) - lnGamma(a + b);
const lnChoose = (n: number, k: number) => -Math.log(n + 1) - lnBeta(n - k + 1, k + 1);

/** The regularised incomplete beta function, by the continued fraction of DLMF 8.17.22 and Lentz's method. */
export function incompleteBeta(x: number, a: number, b: number): number {
  if (!(x >= 0 && x <= 1 && a > 0 && b > 0)) return NaN;
  // The fraction converges quickly only below the mean.
  return x > (a + 1) / (a + b + 2) ? 1 - lowerTail(1 - x, b, a) : lowerTail(x, a, b);
}

function lowerTail(x: number, a: number, b: number): number {
  let [fraction, above, below] = [1, 1, 0];
  for (let term = 1, step = 0; Math.abs(step - 1) > 1e-14; term++) {
    const m = Math.floor(term / 2);
    const d = ((term % 2 ? -(a + m) * (a + b + m) : m * (b - m)) * x) / ((a + term - 1) * (a + term));
    above = 1 + d / above || 1e-300;
    below = 1 / (1 + d * below || 1e-300);
    step = above * below;
    fraction *= step;
  }
  return Math.exp(a * Math.log(x) + b * Math.log1p(-x) - lnBeta(a, b)) / (a * fraction);
}

/** The chance of `least` or more marked items among those `drawn` from `all`, of which so many are `marked`. */
export function hypergeometricTail(least: number, drawn: number, marked: number, all: number): number {
  if (least <= Math.max(0, drawn + marked - all)) return 1;
  const lnWays = lnChoose(all, drawn);
  let chance = 0;
  for (let count = least; count <= Math.min(drawn, marked); count++)
    chance += Math.exp(lnChoose(marked, count) + lnChoose(all - marked, drawn - count) - lnWays);
  return Math.min(1, chance);
}
