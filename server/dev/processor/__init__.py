"""A stand-in for Stripe, shared by development, the tests and the benchmarks."""
