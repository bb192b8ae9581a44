"""Settings of the dispatcher and the network adapters."""
