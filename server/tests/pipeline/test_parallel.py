from fennlo_server.pipeline.parallel import MIN_PARALLEL_INPUT_COUNT, map_in_parallel


def test_keeps_the_order_of_inputs_across_processes():
    inputs = range(MIN_PARALLEL_INPUT_COUNT)

    assert map_in_parallel(str, inputs, "Formatting") == [str(number) for number in inputs]
