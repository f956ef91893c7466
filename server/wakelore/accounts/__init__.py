"""Staff accounts: passwords, single-use links and the mail that carries them."""
